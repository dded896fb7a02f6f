import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '@dev/testing/renderApp';

const GROUP = {
  id: 'lifting',
  name: 'New to lifting',
  description: '',
  open: true,
  illustration: 'deadlift',
  memberCount: 2,
  isJoined: true,
  isModerator: false,
};
const POST = {
  id: 'squat',
  groupId: GROUP.id,
  authorId: 'priya',
  authorName: 'Priya N.',
  authorRole: 'member',
  text: 'First squat today.',
  imagePath: null,
  status: 'visible',
  createdAt: '2027-01-07T08:00:00.000Z',
  commentCount: 0,
};

async function writeComment(text) {
  await renderApp({
    url: '/post/squat',
    responses: {
      'GET /groups': { items: [GROUP] },
      'GET /posts/squat': { post: POST },
      'GET /posts/squat/comments': { items: [] },
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Comment'), text);
}

describe('an invitation to a closed group', () => {
  it('offers to leave before she accepts the rules', async () => {
    await renderApp({
      url: '/group/lifting',
      responses: {
        'GET /groups': { items: [{ ...GROUP, open: false, isJoined: false }] },
        'GET /groups/lifting/posts': { items: [] },
      },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Group options' }));

    expect(screen.getByRole('button', { name: 'Leave group' })).toBeOnTheScreen();
  });
});

describe('the comment composer', () => {
  it('keeps the text after a failed request', async () => {
    await writeComment('Well done.');

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send comment' })));

    expect(await screen.findByText(/We can't reach Sorrel/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Well done.');
  });

  it('refuses 2,001 characters with the limit', async () => {
    await writeComment('a'.repeat(2001));

    expect(screen.getByText(/Keep this to 2,?000 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
  });
});
