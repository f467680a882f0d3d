rules_version = '2';

// Attachments are served by an authenticated function, so no client reaches the bucket.
service firebase.storage {
  match /b/{bucket}/o {
    match /{objectPath=**} {
      allow read, write: if false;
    }
  }
}
