import { webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([0x05, 0x00]);
/** Apple's verifier requires these marker extensions. */
const INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);
const AUTHORITY_EXTENSION = new BasicConstraintsExtension(true);

const DEFAULT_TRANSACTION = {
  bundleId: 'app.moonwake',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'moonwake.premium.monthly',
  purchaseDate: Date.parse('2029-12-31'),
  signedDate: Date.parse('2029-12-31'),
  expiresDate: Date.parse('2030-01-31'),
};

interface Identity {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

interface AppStoreSigner {
  rootCertificate: Buffer;
  signTransaction(overrides?: object): Promise<string>;
}

async function createIdentity(
  subject: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2040-01-01'),
    extensions,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
  });
  return { certificate, privateKey };
}

/** Signs transactions in StoreKit 2's format with a newly generated certificate chain. */
export async function createAppStoreSigner(): Promise<AppStoreSigner> {
  const root = await createIdentity('CN=Root', [AUTHORITY_EXTENSION]);
  const intermediate = await createIdentity(
    'CN=Intermediate',
    [AUTHORITY_EXTENSION, INTERMEDIATE_EXTENSION],
    root,
  );
  const leaf = await createIdentity('CN=Leaf', [LEAF_EXTENSION], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signTransaction: (overrides) =>
      new SignJWT({ ...DEFAULT_TRANSACTION, ...overrides })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
