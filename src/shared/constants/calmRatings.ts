export const CALM_RATINGS = [
  { rating: 1, icon: 'emoticon-frown-outline' },
  { rating: 2, icon: 'emoticon-confused-outline' },
  { rating: 3, icon: 'emoticon-neutral-outline' },
  { rating: 4, icon: 'emoticon-happy-outline' },
  { rating: 5, icon: 'emoticon-excited-outline' },
] as const;
