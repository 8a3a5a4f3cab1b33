/** Every bound that the product states. Forms, the contract and the messages all read it here. */
export const LIMITS = {
  askingCents: { min: 500_00, max: 500_000_00 },
  rateBp: { min: 500, max: 3000 },
  radiusKm: { min: 5, max: 150 },
  /** In visible characters, as are the other texts. */
  summary: { min: 30, max: 5000 },
  password: { min: 10, max: 128 },
  name: 80,
  addressLine: 200,
  note: 2000,
  link: 2048,
  pageSize: 100,
  jsonBytes: 1024 * 1024,
  socketFrameBytes: 16 * 1024,
  fileBytes: 15 * 1024 * 1024,
  filePixels: 50_000_000,
  photosPerCheckpoint: 6,
  photosPerReport: 300,
  scannedPages: 20,
  /** Proofs of qualification, or photos of a claim. */
  documents: 10,
  questions: 3,
  experienceYears: { min: 0, max: 70 },
  unansweredBookings: 3,
  openBookings: 10,
  slotLeadHours: 2,
  slotHorizonDays: 90,
} as const;
