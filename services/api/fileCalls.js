import { TIMING } from '../../constants/timing';
import { callServer } from './client';

export const postImport = ({ name, bytes }, params, signal) =>
  callServer({
    method: 'POST',
    url: '/members/import',
    params: { fileName: name, ...params },
    headers: { 'Content-Type': 'application/octet-stream' },
    data: bytes,
    expectField: 'added',
    timeoutMs: TIMING.fileTimeout,
    signal,
  });

export const getExport = (name, language) =>
  callServer({
    url: `/export/${name}.csv`,
    headers: { 'Accept-Language': language },
    expectType: 'text/csv',
    timeoutMs: TIMING.fileTimeout,
  });
