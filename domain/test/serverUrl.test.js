import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readServerUrl } from '../serverUrl.js';

test('an address is read as people type it, and plain HTTP is taken only for a local one', () => {
  for (const [typed, expected] of [
    [' 192.168.1.20:3000 ', 'http://192.168.1.20:3000'],
    ['HTTP://10.0.0.5:3000/', 'http://10.0.0.5:3000'],
    ['club-laptop.local:3000', 'http://club-laptop.local:3000'],
    ['http://[fd12::1]:3000', 'http://[fd12::1]:3000'],
    ['https://192.168.1.20', 'https://192.168.1.20'],
    ['Kiosk.Example.com/members', 'https://kiosk.example.com'],
    ['http://kiosk.example.com', 'insecure'],
    ['http://172.32.0.1', 'insecure'],
    ['http://192.168.1.20.example.com', 'insecure'],
    ['http://3405803777', 'insecure'],
    ['http://192.168.1.20@example.com', 'unreadable'],
    ['ftp://192.168.1.20', 'unreadable'],
    ['my club', 'unreadable'],
    ['', 'unreadable'],
  ]) {
    const { url, problem } = readServerUrl(typed);
    assert.equal(url ?? problem, expected, typed);
  }
});
