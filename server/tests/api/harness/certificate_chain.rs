use base64::prelude::{BASE64_STANDARD, Engine};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384,
};
use serde_json::Value;

pub const LEAF_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];
pub const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
pub const OTHER_OID: &[u64] = &[1, 2, 3, 4];

pub fn create_leaf_key() -> KeyPair {
    KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap()
}

/// A certificate chain in the shape of Apple's.
pub struct Chain {
    /// The leaf, the intermediate and the root, in DER format.
    pub certificates: [Vec<u8>; 3],
    pub leaf_key: KeyPair,
}

impl Chain {
    pub fn create(leaf_oid: &[u64], intermediate_oid: &[u64]) -> Self {
        let create_parameters = |name: &str, oid: &[u64], is_ca| {
            let mut parameters = CertificateParams::default();
            parameters.distinguished_name.push(DnType::CommonName, name);
            parameters
                .custom_extensions
                .push(CustomExtension::from_oid_content(oid, vec![5, 0]));
            parameters.is_ca = is_ca;
            parameters.not_after = rcgen::date_time_ymd(2040, 1, 1);
            parameters
        };
        let authority = IsCa::Ca(BasicConstraints::Unconstrained);
        let [root_key, intermediate_key] =
            std::array::from_fn(|_| KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap());
        let leaf_key = create_leaf_key();
        let root =
            CertifiedIssuer::self_signed(create_parameters("Root", OTHER_OID, authority), root_key)
                .unwrap();
        let intermediate_parameters =
            create_parameters("Intermediate", intermediate_oid, authority);
        let intermediate =
            CertifiedIssuer::signed_by(intermediate_parameters, intermediate_key, &root).unwrap();
        let leaf = create_parameters("Leaf", leaf_oid, IsCa::NoCa)
            .signed_by(&leaf_key, &intermediate)
            .unwrap();
        Self {
            certificates: [
                leaf.der().to_vec(),
                intermediate.der().to_vec(),
                root.der().to_vec(),
            ],
            leaf_key,
        }
    }

    pub fn sign(&self, payload: &Value) -> String {
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(
            self.certificates
                .iter()
                .map(|der| BASE64_STANDARD.encode(der))
                .collect(),
        );
        jsonwebtoken::encode(
            &header,
            payload,
            &EncodingKey::from_ec_der(&self.leaf_key.serialize_der()),
        )
        .unwrap()
    }
}
