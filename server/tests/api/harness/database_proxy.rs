use sqlx::postgres::PgConnectOptions;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream, UnixStream};
use tokio::sync::watch;

/// A loopback proxy to the tests' PostgreSQL server. To its clients, taking it down and up again
/// looks like a restart of that server.
pub struct DatabaseProxy {
    /// Reaches the same database through the proxy.
    pub options: PgConnectOptions,
    is_down: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(upstream: PgConnectOptions) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let (is_down, receiver) = watch::channel(false);
        let options = upstream
            .clone()
            .host("127.0.0.1")
            .port(listener.local_addr().unwrap().port());
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                let (upstream, mut receiver) = (upstream.clone(), receiver.clone());
                tokio::spawn(async move {
                    tokio::select! {
                        biased;
                        _ = receiver.wait_for(|is_down| *is_down) => {}
                        _ = forward_connection(client, &upstream) => {}
                    }
                });
            }
        });
        Self { options, is_down }
    }

    /// Going down closes the open connections, and each new one at once.
    pub fn set_down(&self, is_down: bool) {
        self.is_down.send_replace(is_down);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    upstream: &PgConnectOptions,
) -> std::io::Result<(u64, u64)> {
    client.set_nodelay(true)?;
    let (host, port) = (upstream.get_host(), upstream.get_port());
    let socket_directory = upstream
        .get_socket()
        .cloned()
        .or(host.starts_with('/').then(|| host.into()));
    match socket_directory {
        Some(directory) => {
            let mut server =
                UnixStream::connect(directory.join(format!(".s.PGSQL.{port}"))).await?;
            copy_bidirectional(&mut client, &mut server).await
        }
        None => copy_bidirectional(&mut client, &mut TcpStream::connect((host, port)).await?).await,
    }
}
