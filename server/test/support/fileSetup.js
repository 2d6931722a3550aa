import { afterAll } from 'vitest';
import { dropTestDatabases } from './testDatabase.js';

afterAll(dropTestDatabases);
