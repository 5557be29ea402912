export * from './checkoutGateway';
export * from './clock';
export * from './mailer';
