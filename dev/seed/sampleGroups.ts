import type { GroupInput } from '@core/community/schemas';

/** Names are the first names of seeded accounts. */
export interface SampleContent {
  author: string;
  text: string;
  /** Reasons by reporter. */
  reports?: Record<string, string>;
}

export interface SamplePost extends SampleContent {
  ageHours: number;
  hasImage?: boolean;
  comments?: SampleContent[];
}

interface SampleGroup extends GroupInput {
  coach: string;
  members: string[];
  /** Newest first. */
  posts: SamplePost[];
}

const BEGINNER_POSTS: SamplePost[] = [
  {
    author: 'Dana',
    ageHours: 2,
    text: 'This week: film one set from the side and watch it back. What did you notice?',
    comments: [
      { author: 'Maya', text: 'My hips rise before my chest on the last two reps. I had no idea.' },
      { author: 'Dana', text: 'Good catch. Take 5 kg off and think about pushing the floor away.' },
      { author: 'Grace', text: 'I squat deeper than it feels. That was a nice surprise.' },
      { author: 'Inés', text: 'Mostly that I hold my breath for the whole set.' },
    ],
  },
  {
    author: 'Priya',
    ageHours: 5,
    text: 'Used the squat rack for the first time today instead of walking past it. Nobody looked twice.',
    comments: [
      { author: 'Hana', text: 'The first time is the hardest. It’s yours now.' },
      { author: 'Tess', text: 'I needed to read this. Trying it on Thursday.' },
    ],
  },
  {
    author: 'Jo',
    ageHours: 25,
    text: 'What do you eat before a 6 am workout? Toast is getting old.',
    comments: [
      { author: 'Erin', text: 'Half a banana before, overnight oats after.' },
      { author: 'Aisha', text: 'Two dates and a coffee. Anything more and I feel it.' },
      {
        author: 'Lena',
        text: 'Just skip food until dinner, you get used to the dizziness.',
        reports: { Jo: 'Unsafe advice' },
      },
    ],
  },
  {
    author: 'Camille',
    ageHours: 30,
    text: 'My cousin sells a tea that melts fat. Message me for 20% off!',
    reports: { Priya: 'Spam or selling', Grace: 'Spam or selling', Erin: 'Unsafe advice' },
  },
  {
    author: 'Dana',
    ageHours: 74,
    text: 'A picture for your next deadlift day: long back, soft knees, bar close to your legs.',
    hasImage: true,
  },
];

export const SAMPLE_GROUPS: SampleGroup[] = [
  {
    name: 'New to lifting',
    description: 'No question is too small.',
    open: true,
    illustration: 'deadlift',
    coach: 'Dana',
    members: 'Maya Aisha Lena Priya Jo Erin Hana Camille Grace Inés Tess'.split(' '),
    posts: BEGINNER_POSTS,
  },
  {
    name: 'Dana’s strength circle',
    description: 'Our wins of the week.',
    open: false,
    illustration: 'squat',
    coach: 'Dana',
    members: ['Maya', 'Priya', 'Hana', 'Grace'],
    posts: [
      {
        author: 'Hana',
        ageHours: 8,
        text: 'Last week of my plan. I carried the shopping up four floors without stopping.',
        comments: [{ author: 'Maya', text: 'That’s the best kind of personal best.' }],
      },
      { author: 'Dana', ageHours: 52, text: 'Tell us one thing that felt easier this week.' },
    ],
  },
  {
    name: 'Strong through menopause',
    description: 'Training, sleep and everything that changes.',
    open: true,
    illustration: 'lunge',
    coach: 'Ruth',
    members: ['Grace', 'Hana', 'Jo'],
    posts: [
      {
        author: 'Grace',
        ageHours: 20,
        text: 'Slept four hours and still went for the warm-up. Does that count?',
        comments: [
          { author: 'Ruth', text: 'It counts. On those days, turning up is the session.' },
        ],
      },
    ],
  },
  {
    name: 'Training at home',
    description: 'Small spaces, short sessions.',
    open: true,
    illustration: 'plank',
    coach: 'Ruth',
    members: ['Erin', 'Tess', 'Aisha', 'Sade'],
    posts: [
      { author: 'Tess', ageHours: 27, text: 'Twenty minutes during nap time. The cat joined in.' },
    ],
  },
];
