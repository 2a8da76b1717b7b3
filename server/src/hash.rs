use ring::digest::{SHA256, digest};

pub fn compute_sha256(data: impl AsRef<[u8]>) -> Vec<u8> {
    digest(&SHA256, data.as_ref()).as_ref().to_vec()
}
