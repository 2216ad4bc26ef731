export function createPushGateway() {}
