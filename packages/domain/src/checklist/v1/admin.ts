import { READINGS } from '../readings';
import type { CategoryTemplate } from '../template';

export const admin = {
  registration: { findings: ['missing', 'crossed_out', 'mismatch'] },
  seller_identity: { findings: ['not_the_holder', 'co_holder_absent', 'no_id'] },
  vin: { findings: ['mismatch', 'unreadable', 'tampered'] },
  plates: { findings: ['mismatch', 'unreadable', 'not_approved'] },
  situation: { findings: ['missing', 'out_of_date', 'lien', 'opposition'] },
  roadworthiness: { findings: ['missing', 'out_of_date', 'retest_due', 'minor_faults'] },
  odometer: { findings: ['differs_from_advert', 'cluster_replaced'], reading: READINGS.odometer },
  mileage_history: { findings: ['rollback', 'gaps', 'wear_too_high'] },
  history: { findings: ['missing', 'declared_accident', 'imported', 'many_owners'] },
  recalls: { findings: ['recall_open', 'stop_drive'] },
  service_book: { findings: ['missing', 'gaps', 'overdue'] },
  invoices: { findings: ['missing', 'gaps', 'repeat_repair'] },
  major_service: {
    findings: ['no_invoice', 'overdue', 'due_soon'],
    spot: [0.14, 0.5],
    electric: { findings: ['missing', 'warranty_over'], spot: [0.5, 0.5] },
  },
  contracts: {
    findings: ['finance_running', 'not_transferable'],
    electric: { findings: ['battery_leased', 'finance_running', 'not_transferable'] },
  },
  specification: { findings: ['differs_from_advert', 'modified'] },
  keys: { findings: ['one_key', 'not_working', 'broken'] },
} as const satisfies CategoryTemplate;
