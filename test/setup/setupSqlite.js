import { loadSqlJs } from '../fakes/createFakeSqlite';

beforeAll(loadSqlJs);
