// coap-packet reads the global Buffer at import time, and Hermes has none.
import { Buffer } from 'buffer';

globalThis.Buffer = Buffer;
