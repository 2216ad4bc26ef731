"""Serves REST and the staff console. WEB_CONCURRENCY sets the number of processes."""

wsgi_app = "config.wsgi:application"
bind = "0.0.0.0:8000"

worker_class = "gthread"
# Each thread uses one connection, so DATABASE_POOL_SIZE must be at least this.
threads = 4

# Longer than nginx's upstream keepalive_timeout, so that nginx closes an idle connection first.
keepalive = 75

# nginx writes the access log, without query strings.
accesslog = None
control_socket_disable = True
