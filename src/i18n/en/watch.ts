export const watch = {
  title: 'Sorrel on your watch',
  message: 'Log your workout set by set, check off habits and count steps from your wrist.',
  pair: {
    title: 'Pair a watch',
    anotherTitle: 'Pair another watch',
    instructionsTitle: 'Open Sorrel on your watch',
    instructions: 'On Apple Watch and Wear OS, it shows a code to enter here.',
    code: 'Code on your watch',
    placeholder: 'XXXX-XXXX',
    hint: 'Only enter a code from your own watch.',
    action: 'Pair watch',
    approved: 'Code accepted. %{deviceName} will be ready in a few seconds.',
  },
  paired: {
    title: 'Your watches',
    since: 'Paired on %{date}',
  },
  remove: {
    label: 'Remove %{name}',
    title: 'Remove %{name}?',
    message:
      "It stops syncing straight away. What it already sent stays in your log, and anything it hasn't sent waits on the watch until you pair it again.",
    confirm: 'Remove',
    done: '%{name} was removed.',
  },
  errors: {
    malformed_user_code: 'Enter the 8 letters that your watch shows.',
    unknown_user_code: "That code doesn't match, or it has expired. Check the one on your watch.",
  },
};
