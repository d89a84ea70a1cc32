const call = (result?) => jest.fn(async (..._arguments) => result);

/** The native side of notify-kit, so that its own validators judge what we send. */
export const notifeeNative = {
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: call({ authorizationStatus: 1 }),
  requestPermission: call({ authorizationStatus: 1 }),
  getInitialNotification: call(null),
  createChannel: call(),
  setNotificationCategories: call(),
  displayNotification: call(),
  createTriggerNotification: call(),
  cancelNotification: call(),
  cancelAllNotificationsWithIds: call(),
  stopForegroundService: call(),
};
