/**
 * The native halves of notifee and the two widget libraries, written from their published source. The libraries' own
 * JavaScript, validators included, runs on top. The state is global, so that it outlives the app as a phone's does.
 */
const newState = () => ({
  authorization: 1,
  /** What the user says when asked. */
  answer: 1,
  asked: 0,
  exactAlarms: true,
  channels: new Map(),
  categories: [],
  triggers: new Map(),
  displayed: new Map(),
  launchedBy: null,
  layouts: {},
  timeline: [],
  reloads: 0,
  activitiesEnabled: true,
  activities: [],
  /** Android's home screen: `{ widgetName, widgetId, width, height }`. */
  placed: [],
  drawn: {},
});

const phone = (globalThis.phone ??= newState());
const resetPhone = () => Object.assign(phone, newState());

function notifeeModule(os) {
  const settings = async () => ({
    authorizationStatus: phone.authorization,
    android: { alarm: phone.exactAlarms ? 1 : 0 },
  });
  function checkChannel({ android }) {
    if (os === 'android' && !phone.channels.has(android.channelId)) throw new Error('No such channel');
  }
  return {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    async requestPermission() {
      phone.asked++;
      phone.authorization = phone.answer;
      return settings();
    },
    createChannels: async (channels) => channels.forEach((channel) => phone.channels.set(channel.id, channel)),
    isChannelBlocked: async (id) => Boolean(phone.channels.get(id)?.blocked),
    setNotificationCategories: async (categories) => void (phone.categories = categories),
    async createTriggerNotification(notification, trigger) {
      checkChannel(notification);
      const full = phone.triggers.size >= (os === 'android' ? 50 : 64) && !phone.triggers.has(notification.id);
      const needsPermission = os === 'android' && trigger.alarmManager?.type >= 2;
      if (full || (needsPermission && !phone.exactAlarms)) return;
      phone.triggers.set(notification.id, { notification, trigger });
    },
    async displayNotification(notification) {
      checkChannel(notification);
      phone.displayed.set(notification.id, notification);
    },
    getTriggerNotificationIds: async () => [...phone.triggers.keys()],
    getDisplayedNotifications: async () => [...phone.displayed].map(([id, notification]) => ({ id, notification })),
    cancelNotification: async (id) => [phone.triggers, phone.displayed].forEach((held) => held.delete(id)),
    cancelDisplayedNotification: async (id) => void phone.displayed.delete(id),
    // Android has one method for both, where a type of 1 means only the displayed one.
    cancelAllNotificationsWithIds: async (ids, type) =>
      ids.forEach((id) =>
        [phone.displayed, ...(type === 1 ? [] : [phone.triggers])].forEach((held) => held.delete(id)),
      ),
    getInitialNotification: async () => phone.launchedBy,
    openNotificationSettings: async () => void (phone.opened = 'notifications'),
    openAlarmPermissionSettings: async () => void (phone.opened = 'alarms'),
  };
}

/** UserDefaults cannot hold a null. */
const asPropertyList = (value) =>
  JSON.parse(
    JSON.stringify(value, (key, item) => {
      if (item === null || item === undefined) throw new Error(`"${key}" is not a property list value`);
      return item;
    }),
  );

const expoWidgetsModule = {
  widgetsDirectory: 'file:///group/ExpoWidgets/',
  Widget: class {
    constructor(name, layout) {
      phone.layouts[name] = layout;
    }
    getTimeline = () => asPropertyList(phone.timeline);
    updateTimeline(entries) {
      phone.timeline = asPropertyList(entries);
      phone.reloads++;
    }
  },
  LiveActivityFactory: class {
    constructor(name, layout) {
      phone.layouts[name] = layout;
    }
    getInstances = () => [...phone.activities];
    start(props, url, staleDate) {
      if (!phone.activitiesEnabled) throw new Error('Live activities are not enabled');
      const activity = {
        props,
        url,
        staleDate,
        update: async (props, staleDate) => void Object.assign(activity, { props, staleDate }),
        end: async () => void phone.activities.splice(phone.activities.indexOf(activity), 1),
      };
      phone.activities.push(activity);
      return activity;
    }
  },
};

const androidWidgetModule = {
  getWidgetInfo: async (name) => phone.placed.filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (trees, name, id) => void (phone.drawn[id] = trees),
};

module.exports = { phone, resetPhone, notifeeModule, expoWidgetsModule, androidWidgetModule };
