export const PRO_ENTITLEMENT = { pro: true, source: 'purchase', receiptId: null, checkedAtMs: 0 };
