export interface Entitlement {
  readonly pro: boolean;
  readonly source: 'purchase' | 'legacy' | 'none';
  readonly receiptId: string | null;
  readonly checkedAtMs: number;
}
