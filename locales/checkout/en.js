export const en = {
  title: 'Renew your membership',
  visits: { one: '1 visit', other: '%{count} visits' },
  validity: { one: 'Valid for 1 day', other: 'Valid for %{count} days' },
  total: 'Total',
  desk: 'Please pay at the desk',
  deskDetail: 'Show this page to staff, who will add your visits.',
  howToPay: 'How to pay',
  copy: 'Copy',
  copied: 'Copied',
  continue: 'Continue to payment',
  signsYouIn: 'Paying also signs you in for today, which uses one visit.',
  alreadyPaid: 'Already paid? It can take a moment to arrive.',
  checkAgain: 'Check again',
  test: 'Test checkout',
  testDetail: 'No money moves. Do not enter a real card: use 4242 4242 4242 4242.',
  cardNumber: 'Card number',
  pay: 'Pay',
  declined: 'Card declined',
  declinedDetail: 'Check the number, or try another card.',
  paid: {
    title: 'Payment received',
    detail:
      'Your visits are added and you are signed in. Go right in – there is nothing more to do at the kiosk.',
  },
  paidLate: {
    title: 'Payment received',
    detail: 'Your visits are added. Sign in at the kiosk when you arrive.',
  },
  paidEarlier: {
    title: 'Payment received',
    detail: 'Paid on %{when}. For your next visit, sign in at the kiosk.',
  },
  credited: {
    title: 'This link has expired',
    detail: 'Your visits were added another way, so there is nothing to pay here.',
  },
  paidNoMember: {
    title: 'Please ask staff',
    detail: 'Your payment arrived, but this membership is no longer on file.',
  },
  failed: {
    title: 'Payment failed',
    detail: 'Sign in at the kiosk again to get a new code, or ask staff.',
  },
  expired: {
    title: 'This link has expired',
    detail: 'Sign in at the kiosk again to get a new code.',
  },
  unknown: {
    title: 'This link is not valid',
    detail: 'Scan the code on the kiosk again, or ask staff.',
  },
  trouble: { title: 'Something went wrong', detail: 'Reload this page in a moment, or ask staff.' },
};
