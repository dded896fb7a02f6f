export * from './fontScale';
export * from './palette';
export * from './tokens';
