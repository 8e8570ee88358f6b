export const RISK_BADGES = {
  atRisk: { label: 'Use soon', tone: 'warning' },
  pastDate: { label: 'Past its date', tone: 'danger' },
} as const;
