import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sortRoster } from '../../domain/names.js';

const tile = ({ id, firstName, lastInitial }) => ({ id, firstName, lastInitial });

const changed = (roster, changes) => ({
  ...roster,
  ...changes,
  etag: null,
  revision: roster.revision + 1,
});

/**
 * Who is checked in. The server can know less than this tablet, in two ways. A slow reply may be
 * older than a change made here, so `revision` counts those changes and such a reply is dropped.
 * And changes may still be in the outbox, so the visits in `gone` stay hidden, and those that a
 * reply is given as `returned` stay listed.
 */
export const rosterSlice = createSlice({
  name: 'roster',
  initialState: { date: null, endsAt: 0, visits: [], gone: [], etag: null, revision: 0 },
  reducers: {
    rosterReceived(
      roster,
      { payload: { date, dayEndsAt, visits, etag, revision, gone, returned } },
    ) {
      if (revision !== roster.revision) return roster;
      const isMissing = ({ id }) =>
        returned.includes(id) && !visits.some((visit) => visit.id === id);
      const missing = roster.visits.filter(isMissing);
      return {
        date,
        endsAt: Date.parse(dayEndsAt),
        visits: (missing.length > 0 ? sortRoster([...visits, ...missing]) : visits).map(tile),
        gone,
        etag: gone.length + returned.length > 0 ? null : etag,
        revision,
      };
    },
    memberArrived(roster, { payload: { visit, date = roster.date, endsAt = roster.endsAt } }) {
      const others = date === roster.date ? roster.visits.filter(({ id }) => id !== visit.id) : [];
      const gone = roster.gone.filter((id) => id !== visit.id);
      return changed(roster, { date, endsAt, gone, visits: sortRoster([...others, tile(visit)]) });
    },
    membersLeft: (roster, { payload: ids }) =>
      changed(roster, { gone: [...new Set([...roster.gone, ...ids])] }),
    rosterCleared: (roster) => changed(roster, { date: null, endsAt: 0, visits: [] }),
  },
});

export const { rosterReceived, memberArrived, membersLeft, rosterCleared } = rosterSlice.actions;

export const selectPresent = createSelector(
  [(state) => state.roster.visits, (state) => state.roster.gone],
  (visits, gone) => {
    const left = new Set(gone);
    return visits.filter(({ id }) => !left.has(id));
  },
);

const isText = (value) => typeof value === 'string';

export const storedRoster = {
  date: isText,
  endsAt: Number.isFinite,
  visits: (visits) =>
    Array.isArray(visits) &&
    visits.every((visit) => Object.values(tile(visit ?? {})).every(isText)),
  gone: (ids) => Array.isArray(ids) && ids.every(isText),
};
