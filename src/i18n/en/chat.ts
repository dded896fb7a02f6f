export const chat = {
  yourCoach: 'Your coach',
  formerCoach: 'Your former coach',
  yourClient: 'Your client',
  offline: "You're offline. Messages send when you're back.",
  readOnly:
    '%{name} is no longer your coach. These messages stay here for you. No coach can read them.',
  jumpToLatest: 'Go to the latest message',
  earlierFailed: "Earlier messages didn't load.",
  attributedText: '%{name}: %{text}',
  you: 'You',
  photo: 'Photo',
  openPhoto: 'Open photo',
  noCoach: {
    title: 'Chat opens with your coach',
    message: "We're matching you with a coach. As soon as she joins you, you can message her here.",
    unsent: {
      one: "1 message wasn't sent before your coach changed. You can send it to your next coach.",
      other:
        "%{count} messages weren't sent before your coach changed. You can send them to your next coach.",
    },
  },
  unavailable: {
    title: "This chat isn't available",
    coach: 'Chat is open with your current clients only.',
    member: 'The link may be old. Your messages with your coach are in the Chat tab.',
  },
  empty: {
    title: 'Say hello to %{name}',
    member:
      'Ask a question, share a win or tell her how today felt. No other coach or member sees it.',
    coach: 'Introduce yourself and ask what she would like to work on first.',
  },
  menu: {
    viewClient: "View %{name}'s progress",
    formerThread: 'Messages with %{name}',
    reportCoach: 'Report a concern',
  },
  composer: {
    label: 'Message',
    placeholder: 'Message %{name}',
    send: 'Send',
    addPhoto: 'Add a photo',
    removePhoto: 'Remove photo',
    photoHint: 'Add a note, or send it as it is.',
    removeWorkout: 'Remove workout',
    tooLong: {
      one: 'This is 1 character too long for one message.',
      other: 'This is %{count} characters too long for one message.',
    },
  },
  states: {
    queued: 'Waiting to send',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Not sent',
  },
  failure: {
    sendTo: 'Send to %{name}',
    deleteTitle: 'Delete this message?',
    deleteMessage: "It hasn't been sent, and it will be removed from this phone.",
  },
  workout: {
    title: 'Workout',
    personalBest: 'Personal best',
    removed: 'No longer available',
  },
  inbox: {
    unreadCount: '%{count} unread',
    threadCount: { one: '1 conversation', other: '%{count} conversations' },
    search: 'Search by name',
    noMessages: 'No messages yet. Say hello.',
    draft: 'Draft: %{text}',
    emptyTitle: 'No conversations yet',
    emptyMessage: 'When a member is assigned to you, your chat with her appears here.',
    noMatchTitle: 'No one by that name',
    noMatchMessage: 'Check the spelling, or search for her first name.',
  },
  errors: {
    ack_timeout: "The connection didn't hold.",
    thread_read_only: 'Your coach changed before this was sent.',
    invalid_attachment: "Its photo or workout isn't available any more.",
    no_coach_thread: "We can't reach your coach yet. Try again from Chat.",
  },
};
