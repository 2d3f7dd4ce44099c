export { createSerialTabCoordinator as createPlatformTabCoordinator } from '../serial-tab-coordinator';
