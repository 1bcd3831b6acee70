import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { useSession } from '../../../context/SessionContext';
import {
  hasNameColumn,
  mapSheets,
  setColumnTarget,
  type ColumnTarget,
  type MappedSheet,
} from '../../../domain/planning/guestImport/columns';
import { findDuplicates, type Duplicate } from '../../../domain/planning/guestImport/duplicates';
import { buildImportEdits } from '../../../domain/planning/guestImport/importEdits';
import { readGuestList, type ImportRow } from '../../../domain/planning/guestImport/readGuestList';
import type { TextSheet } from '../../../domain/planning/spreadsheet';
import type { Ceremony } from '../../../domain/project/collections';
import type { Side } from '../../../domain/project/project';
import { useGuestCeremonies } from '../../../features/guests/useGuestCeremonies';
import { useCeremonies, useEntities } from '../../../store/projectHooks';

export type StartedImport = { editIds: string[]; guestCount: number };

export type ImportPreviewState = {
  sheets: MappedSheet[];
  rows: ImportRow[];
  duplicates: Map<string, Duplicate>;
  selectedCount: number;
  ceremonies: Ceremony[];
  /** The ceremonies to ask about: those for which some sheet has no column. */
  unmappedCeremonies: Ceremony[];
  ceremonyIds: string[];
  /** True while the guests of some sheet would be invited to nothing. */
  needsCeremony: boolean;
  defaultSide: Side;
  isRowSelected(row: ImportRow): boolean;
  toggleRow(row: ImportRow): void;
  toggleCeremony(ceremonyId: string): void;
  setDefaultSide(side: Side): void;
  remapColumn(sheet: MappedSheet, columnIndex: number, target: ColumnTarget): void;
  /** Resolves once the guests are stored on the phone. */
  startImport(): Promise<StartedImport>;
};

export function useImportPreview(projectId: string, textSheets: TextSheet[]): ImportPreviewState {
  const { editQueue } = useSession();
  const guests = useEntities(projectId, 'guests');
  const ceremonies = useCeremonies(projectId);
  const guestCeremonyIds = useGuestCeremonies(projectId).map(({ id }) => id);
  const [sheets, setSheets] = useState(() => mapSheets(textSheets, ceremonies));
  const [ceremonyIds, setCeremonyIds] = useState(
    guestCeremonyIds.length === 1 ? guestCeremonyIds : [],
  );
  const [defaultSide, setDefaultSide] = useState<Side>('both');
  const [selectionOverrides, setSelectionOverrides] = useState<Record<string, boolean>>({});

  const rows = useMemo(() => readGuestList(sheets, defaultSide), [sheets, defaultSide]);
  const duplicates = useMemo(() => findDuplicates(rows, guests), [rows, guests]);
  const isRowSelected = ({ id, skipReason }: ImportRow): boolean =>
    !skipReason && (selectionOverrides[id] ?? !duplicates.get(id)?.isExact);
  const guestSheets = sheets.filter(({ columns }) => hasNameColumn(columns));
  const selectedGuests = rows.filter(isRowSelected).map(row => row.guest);

  return {
    sheets,
    rows,
    duplicates,
    selectedCount: selectedGuests.length,
    ceremonies,
    unmappedCeremonies: ceremonies.filter(({ id }) =>
      guestSheets.some(({ columns }) => columns.every(column => column.ceremonyId !== id)),
    ),
    ceremonyIds,
    needsCeremony:
      ceremonyIds.length === 0 &&
      guestSheets.some(({ columns }) => columns.every(column => !column.ceremonyId)),
    defaultSide,
    isRowSelected,
    toggleRow: row =>
      setSelectionOverrides({ ...selectionOverrides, [row.id]: !isRowSelected(row) }),
    toggleCeremony: ceremonyId => setCeremonyIds(xor(ceremonyIds, [ceremonyId])),
    setDefaultSide,
    remapColumn: (changedSheet, columnIndex, target) =>
      setSheets(
        sheets.map(sheet =>
          sheet === changedSheet ? setColumnTarget(sheet, columnIndex, target) : sheet,
        ),
      ),
    startImport: async () => ({
      editIds: await editQueue.enqueueEdits(
        projectId,
        buildImportEdits(selectedGuests, ceremonyIds),
      ),
      guestCount: selectedGuests.length,
    }),
  };
}
