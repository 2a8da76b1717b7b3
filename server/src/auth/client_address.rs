use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;

use crate::{ApiError, AppState, ErrorCode};

/// The address by which a client is rate-limited. One IPv6 client controls a whole /64 network.
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        // The proxy appends to the header, so only the last entry is not the client's own claim.
        let forwarded_address = state
            .settings
            .client_address_header
            .as_ref()
            .and_then(|name| {
                let value = parts
                    .headers
                    .get_all(name)
                    .iter()
                    .next_back()?
                    .to_str()
                    .ok()?;
                value.rsplit(',').next()?.trim().parse::<IpAddr>().ok()
            });
        let peer_address = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .map(|peer| peer.ip());
        let address = forwarded_address
            .or(peer_address)
            .ok_or(ErrorCode::Internal)?;
        Ok(Self(match address.to_canonical() {
            IpAddr::V6(address) => {
                Ipv6Addr::from_bits(address.to_bits() & (u128::MAX << 64)).into()
            }
            address => address,
        }))
    }
}
