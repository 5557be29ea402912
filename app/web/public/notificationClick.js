/* global self */

async function openNotificationPath(path) {
  const [client] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!client) return self.clients.openWindow(path);
  client.postMessage({ type: 'notificationPressed', path });
  return client.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openNotificationPath(event.notification.data.path));
});
