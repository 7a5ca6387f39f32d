/** The subscriptions as configured in App Store Connect and the Play Console. */
export const PRODUCTS = [
  { id: 'uk.steadyway.premium.monthly', period: 'monthly' },
  { id: 'uk.steadyway.premium.annual', period: 'annual' },
] as const;
