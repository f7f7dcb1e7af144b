/** `setOutcome` takes 'saved', 'denied' or 'failed'. */
export function createFakePhotos() {
  const savedUris = [];
  let outcome = 'saved';
  return {
    savedUris,
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    requestPermission: async () => outcome !== 'denied',
    async saveFile(fileUri) {
      if (outcome !== 'saved') throw new Error(`Cannot save ${fileUri}: ${outcome}`);
      savedUris.push(fileUri);
    }
  };
}
