import { formatReservationNumber, formatVehicleName } from '@redlane/common/format/names';
import { searchItems } from '@redlane/common/format/searchText';

/** The fields of a trip that each view reads. */
export const VIEWS = {
  vehicles: { idField: 'vehicleId', legField: 'vehicleLeg', partnerIdField: 'driverId' },
  drivers: { idField: 'driverId', legField: 'driverLeg', partnerIdField: 'vehicleId' },
};

function listResources({ vehicles, drivers }, view) {
  return view === 'vehicles'
    ? vehicles.map((vehicle) => ({ ...vehicle, title: vehicle.plate, detail: formatVehicleName(vehicle) }))
    : drivers.map((driver) => ({ ...driver, title: driver.displayName }));
}

/** A trip's block in its own row and, when a day plan gives it another row, the block there. */
function listTripBlocks(trip, change, view, namesById) {
  const { idField, legField, partnerIdField } = VIEWS[view];
  const endMs = Math.max(Date.parse(trip.endAt), Date.parse(trip.occupiedUntil));
  const block = { trip, startMs: Date.parse(trip.startAt), endMs };
  const buildBlock = (variant, assignees) => ({
    ...block,
    variant,
    rowId: assignees?.[idField],
    partnerName: namesById.get(assignees?.[partnerIdField]),
  });

  if (!change) return [{ ...buildBlock(trip.status, trip), leg: trip[legField] }];
  const proposedBlock = buildBlock('proposed', change.proposed);
  if (proposedBlock.rowId === trip[idField]) return [proposedBlock];
  return [buildBlock(change.proposed ? 'moved' : 'released', trip), proposedBlock];
}

/** A trip that finished early gives the rest of its window to the trip that follows it. */
function trimCompletedBlock(block, nextBlock) {
  if (block.variant !== 'completed' || !nextBlock) return block;
  return { ...block, endMs: Math.min(block.endMs, nextBlock.startMs) };
}

const isLeaving = ({ variant }) => variant === 'moved' || variant === 'released';

/** A trip that leaves a row and one that takes its time each get half the row's height. */
function splitOverlappingBlocks(blocks) {
  return blocks.map((block) => {
    const isOverlapped = blocks.some(
      (other) =>
        isLeaving(other) !== isLeaving(block) && other.startMs < block.endMs && block.startMs < other.endMs,
    );
    const half = isLeaving(block) ? 'top' : 'bottom';
    // A leg starts at the previous trip, which the plan may have changed.
    return { ...block, leg: null, half: isOverlapped ? half : undefined };
  });
}

/** One row for each vehicle or driver, with its `blocks` in start order. `changesById` holds a day plan's changes. */
export function buildTimelineRows(schedule, trips, view, changesById) {
  const namesById = new Map([
    ...schedule.vehicles.map(({ id, plate }) => [id, plate]),
    ...schedule.drivers.map(({ id, displayName }) => [id, displayName]),
  ]);
  const blocks = trips.flatMap((trip) => listTripBlocks(trip, changesById.get(trip.id), view, namesById));
  const blocksByRowId = Map.groupBy(blocks, ({ rowId }) => rowId);

  return listResources(schedule, view).map((resource) => {
    const rowBlocks = (blocksByRowId.get(resource.id) ?? []).map((block, index, siblings) =>
      trimCompletedBlock(block, siblings[index + 1]),
    );
    const isChanged = rowBlocks.some(({ trip }) => changesById.has(trip.id));
    return { ...resource, blocks: isChanged ? splitOverlappingBlocks(rowBlocks) : rowBlocks };
  });
}

/** The rows whose vehicle, driver or trip numbers hold every word of `searchText`. */
export function searchTimelineRows(rows, searchText) {
  return searchItems(rows, searchText, ({ title, detail, blocks }) => [
    title,
    detail,
    ...blocks.flatMap(({ trip, partnerName }) => [formatReservationNumber(trip), partnerName]),
  ]);
}
