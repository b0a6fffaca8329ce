const PRICES_CENTS = {
  basic: { monthly: 7900, annual: 79000 },
  premium: { monthly: 24900, annual: 249000 },
  professional: { monthly: 39900, annual: 399000 },
};

/** The fixed catalogue of the billing stand-in and its purchase verifier. */
export const PLANS = Object.entries(PRICES_CENTS).flatMap(([tier, prices]) =>
  Object.entries(prices).map(([period, priceCents]) => ({
    id: `${tier}_${period}`,
    tier,
    period,
    priceCents,
  })),
);

const RECEIPT_PATTERN = /^dev:(\w+):[0-9a-f-]{36}$/;

export const formatReceipt = (planId, purchaseId) =>
  `dev:${planId}:${purchaseId}`;

/** Returns the plan that `receipt` names, or undefined if it is malformed. */
export const findReceiptPlan = receipt => {
  const planId = RECEIPT_PATTERN.exec(receipt)?.[1];
  return PLANS.find(plan => plan.id === planId);
};
