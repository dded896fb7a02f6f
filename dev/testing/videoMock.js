// jest-expo has no mock for the native player of expo-video.
