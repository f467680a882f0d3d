/** The directory for a user's files that can be fetched again. Signing out deletes it. */
export function getUserDirectory(userId) {
  return `users/${userId}`;
}

export function deleteUserDirectory({ fileSystem }, userId) {
  return fileSystem.deleteDirectory(fileSystem.getPrivateUri(getUserDirectory(userId)));
}
