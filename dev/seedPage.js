import { seedDatabase } from './database/seedDatabase';

// Tests and scripts call this on /seed, where no app holds the database open.
window.seedDatabase = seedDatabase;
