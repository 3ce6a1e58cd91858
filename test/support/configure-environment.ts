import { configureEnvironment, readPortOffset, TEST_PORT_OFFSET } from '../../dev/tooling/environment';

configureEnvironment(readPortOffset(TEST_PORT_OFFSET));
