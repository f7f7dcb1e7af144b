/** Tests assign `permission`, and `promptResult` for the user's answer to the system prompt. */
export function createFakeMicrophone() {
  const subscribers = new Set();

  const microphone = {
    permission: { status: 'undetermined', canAskAgain: true },
    promptResult: { status: 'granted', canAskAgain: true },

    getPermission: async () => microphone.permission,
    requestPermission: jest.fn(async () => {
      if (microphone.permission.canAskAgain) microphone.permission = microphone.promptResult;
      return microphone.permission;
    }),
    deleteRecordings: jest.fn(async () => {}),
    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },

    isRecording: () => subscribers.size > 0,
    emitError: (error) => subscribers.forEach(({ onError }) => onError(error))
  };
  return microphone;
}
