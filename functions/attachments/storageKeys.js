export function getUserKeyPrefix(userId) {
  return `users/${userId}/`;
}

export function getStorageKey({ userId, attachmentId, variant }) {
  return `${getUserKeyPrefix(userId)}attachments/${attachmentId}.${variant}`;
}
