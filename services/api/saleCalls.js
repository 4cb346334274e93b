import { callServer } from './client';

export const postSale = (memberId, data) =>
  callServer({ method: 'POST', url: `/members/${memberId}/sales`, data, expectField: 'sale' });

export const deleteSale = (id, withVisit) =>
  callServer({ method: 'DELETE', url: `/sales/${id}`, params: { withVisit } });
