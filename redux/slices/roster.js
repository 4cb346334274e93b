import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sortRoster } from '../../domain/names.js';

const tile = ({ id, firstName, lastInitial }) => ({ id, firstName, lastInitial });

/**
 * Who is checked in. A slow reply from the server can be older than what this tablet knows. So
 * `gone` holds the visits signed out here, which stay hidden, and `arrivals` counts the check-ins
 * made here, so that a reply requested before one of them is dropped.
 */
export const rosterSlice = createSlice({
  name: 'roster',
  initialState: { date: null, endsAt: 0, visits: [], gone: [], etag: null, arrivals: 0 },
  reducers: {
    rosterReceived(roster, { payload: { date, dayEndsAt, visits, etag, arrivals } }) {
      if (arrivals !== roster.arrivals) return roster;
      const listed = new Set(visits.map(({ id }) => id));
      const gone = roster.gone.filter((id) => date === roster.date || listed.has(id));
      return {
        date,
        endsAt: Date.parse(dayEndsAt),
        visits: visits.map(tile),
        gone,
        etag,
        arrivals,
      };
    },
    memberArrived(roster, { payload: { visit, date, endsAt } }) {
      const others = date === roster.date ? roster.visits.filter(({ id }) => id !== visit.id) : [];
      const visits = sortRoster([...others, tile(visit)]);
      return { ...roster, date, endsAt, visits, etag: null, arrivals: roster.arrivals + 1 };
    },
    membersLeft: (roster, { payload: ids }) => ({
      ...roster,
      gone: [...new Set([...roster.gone, ...ids])],
    }),
    rosterCleared: (roster) => ({
      ...roster,
      date: null,
      endsAt: 0,
      visits: [],
      etag: null,
      arrivals: roster.arrivals + 1,
    }),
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
