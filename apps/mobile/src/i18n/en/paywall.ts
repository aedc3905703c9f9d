export const paywall = {
  productName: 'Pipstep Premium',
  title: 'More on every die',
  ownedTitle: "It's all yours",
  exercises: {
    title: '{{count}} more exercises',
    subtitle: 'Tougher moves and deeper flows',
  },
  sets: {
    title: '{{count}} more curated sets',
    subtitle: 'HIIT, calisthenics and longer sessions',
  },
  packs: { title: 'Every premium pack', subtitle: 'Including the ones still to come' },
  buy: 'Buy',
  buyFor: 'Buy · {{price}} once',
  restore: 'Restore',
  owned: 'Premium is unlocked. Thank you!',
  status: {
    pending: 'Your purchase is waiting for approval. Premium unlocks as soon as it goes through.',
    nothingToRestore: 'No earlier purchase was found for this store account.',
    failed: "The store couldn't complete that. Please try again.",
    timedOut: 'The store took too long to answer. If you were charged, tap Restore.',
    unavailable: "Purchases aren't available in this version of Pipstep.",
  },
} as const;
