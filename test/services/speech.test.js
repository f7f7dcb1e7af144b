import speech from '../../services/speech';

let mockQueuedTexts = [];

jest.mock('expo-speech', () => ({
  speak: (text) => mockQueuedTexts.push(text),
  async stop() {
    mockQueuedTexts = [];
  }
}));

test('the second of two simultaneous calls replaces the first', async () => {
  await Promise.all([speech.speakText('Deuce', 'en-GB'), speech.speakText('Advantage', 'en-GB')]);

  expect(mockQueuedTexts).toEqual(['Advantage']);
});
