export const media = {
  photo: 'Photo',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  viewPhoto: 'View photo',
  takePhoto: 'Take a photo',
  chooseFromLibrary: 'Choose from library',
  unavailable: "%{label}, didn't load",
  denied: {
    camera: {
      title: 'Camera access is off',
      message:
        "Sorrel needs the camera to take this photo, and never saves it to your camera roll. You can allow it in your phone's settings.",
    },
    library: {
      title: 'Photo access is off',
      message:
        "Sorrel needs access to add a photo from your library, and opens only the one you choose. You can allow it in your phone's settings.",
    },
  },
  errors: {
    invalid_image: "That file isn't a photo we can read. Choose another one.",
    image_too_large: 'That photo is too large. Choose one under 10 MB and 50 megapixels.',
    image_missing: 'The photo is no longer on this phone. Add it again.',
    image_pick_failed: "We couldn't open that photo. Try again, or choose another one.",
    media_storage_full: "We can't store photos right now. Try again later.",
    photo_coach_changed: 'Your coach has changed, so this photo is still private.',
  },
};
