/**
 * A notification adapter that records the notifications that a phone would show. A permission request is granted
 * unless the permission is 'denied'.
 */
export function createFakeNotifications({ permission: initialPermission = 'granted' } = {}) {
  const notificationsById = new Map();
  let permission = initialPermission;

  return {
    getPermission: async () => permission,

    async requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return permission;
    },

    async showNotification({ id, title, body }) {
      notificationsById.set(id, { title, body });
    },

    async dismissNotification(id) {
      notificationsById.delete(id);
    },

    listNotifications: () => [...notificationsById.values()],
  };
}
