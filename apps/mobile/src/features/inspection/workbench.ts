import type { ChecklistWording } from '@vigie/i18n/checklist';
import { createContext, useContext } from 'react';
import { Cursor } from './cursor';
import { Inspection } from './inspection';

/** What every part of the checklist works with. It keeps its identity, so that a row renders alone. */
export interface Workbench {
  inspection: Inspection;
  cursor: Cursor;
  wording: ChecklistWording;
  readOnly: boolean;
  /** Makes a change to the device, and answers whether it was kept. */
  write: (change: () => void) => boolean;
  /** Shows what has gone wrong, or clears it. */
  report: (error: Error | null) => void;
}

export const WorkbenchContext = createContext<Workbench | null>(null);

export function useWorkbench(): Workbench {
  const workbench = useContext(WorkbenchContext);
  if (!workbench) throw new Error('Not inside a checklist');
  return workbench;
}
