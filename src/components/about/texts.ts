import type { IconName } from '@/components/ui';

export const PRIVACY: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'shield-checkmark-outline',
    title: 'No account, adverts or tracking',
    text: 'Eyot has no server. Your settings, presets, app rules, weather place and last forecast are stored on this phone alone.',
  },
  {
    icon: 'notifications-outline',
    title: 'What the island shows is never stored',
    text: 'Notifications, replies, calls, contacts and what is playing stay in memory. A reply goes only to the app that you are answering.',
  },
  {
    icon: 'accessibility-outline',
    title: 'Accessibility data is not collected or shared',
    text: 'The service sees which app is in front and which app posts an ongoing notification. It cannot read your screen or your typing.',
  },
  {
    icon: 'partly-sunny-outline',
    title: 'Only the weather uses the internet',
    text: 'Your place goes to MET Norway, rounded to about a kilometre, with Eyot’s name and version. They log these with your IP address. Your position is read only while Eyot is open.',
  },
  {
    icon: 'share-social-outline',
    title: 'Files leave only when you share them',
    text: 'A backup holds no coordinates. A crash report holds the time, the type of error, its place in the code and version numbers.',
  },
];

export const CREDITS = [
  {
    title: 'Weather data from MET Norway',
    subtitle: 'CC BY 4.0. Eyot rounds and converts the values.',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  {
    title: 'Inter',
    subtitle: 'Rasmus Andersson · SIL Open Font License',
    url: 'https://rsms.me/inter/',
  },
  {
    title: 'JetBrains Mono',
    subtitle: 'JetBrains · SIL Open Font License',
    url: 'https://www.jetbrains.com/lp/mono/',
  },
  { title: 'Ionicons', subtitle: 'Ionic · MIT License', url: 'https://ionic.io/ionicons' },
];
