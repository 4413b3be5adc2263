use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::StatusCode;
use actix_web::http::header::{HeaderMap, X_FORWARDED_FOR};
use actix_web::middleware::Next;
use actix_web::web;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use ipnet::IpNet;

use crate::error::ApiError;

/// One subscriber controls a whole /64 network.
const IPV6_CLIENT_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub struct ClientRateLimiter {
    limiter: DefaultKeyedRateLimiter<IpAddr>,
    trusted_proxies: Vec<IpNet>,
}

impl ClientRateLimiter {
    pub fn new(requests_per_minute: NonZeroU32, trusted_proxies: Vec<IpNet>) -> Self {
        let limiter = RateLimiter::keyed(Quota::per_minute(requests_per_minute));
        Self {
            limiter,
            trusted_proxies,
        }
    }

    pub fn evict_idle_clients(&self) {
        self.limiter.retain_recent();
        self.limiter.shrink_to_fit();
    }

    fn check_request(&self, request: &ServiceRequest) -> Result<(), ApiError> {
        let peer = request.peer_addr().ok_or_else(ApiError::invalid_request)?;
        let key = match self.resolve_client_address(peer.ip(), request.headers()) {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_CLIENT_MASK),
            address => address,
        };
        self.limiter.check_key(&key).map_err(|denial| {
            let message = "Too many requests. Wait a moment and try again.";
            ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message)
                .with_retry_after(denial.wait_time_from(self.limiter.clock().now()))
        })
    }

    /// Follows `X-Forwarded-For` from the right for as long as a trusted proxy wrote the entry.
    fn resolve_client_address(&self, peer: IpAddr, headers: &HeaderMap) -> IpAddr {
        let mut entries: Vec<&[u8]> = headers
            .get_all(X_FORWARDED_FOR)
            .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
            .collect();
        let mut address = peer.to_canonical();
        while self
            .trusted_proxies
            .iter()
            .any(|proxy| proxy.contains(&address))
            && let Some(entry) = entries.pop()
            && let Ok(forwarded) = String::from_utf8_lossy(entry).trim().parse::<IpAddr>()
        {
            address = forwarded.to_canonical();
        }
        address
    }
}

pub async fn enforce_rate_limit(
    limiter: web::Data<ClientRateLimiter>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    match limiter.check_request(&request) {
        Ok(()) => Ok(next.call(request).await?.map_into_left_body()),
        Err(error) => Ok(request.error_response(error).map_into_right_body()),
    }
}
