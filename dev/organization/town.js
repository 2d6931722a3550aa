import { readFileSync } from 'node:fs';

function readDemoFile(fileName) {
  return JSON.parse(readFileSync(new URL(`../demo/${fileName}`, import.meta.url)));
}

export const TOWN_NAME = 'Montevideo';
export const TOWN_ADDRESSES = readDemoFile('addresses.json');
export const TOWN_ROUTES = readDemoFile('routes.json');
