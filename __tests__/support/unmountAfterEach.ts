import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own hook yields to the event loop before it unmounts. A React Query or
// VirtualizedList timer that fires then updates state outside act(), so this hook runs first.
afterEach(cleanupAsync);
