"""The real server, with development settings and services handed in."""

from dataclasses import replace

from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware

from dev.code_printer import CodePrintingMailer
from dev.config import DevOptions
from dev.payment_gateway.app import GatewayState, create_gateway_app
from dev.payment_gateway.client import SameHostPaymentGateway
from marvento.app import create_app
from marvento.clock import Clock
from marvento.config import Settings
from marvento.services import ServerServices, create_services

FEED_TOKEN = "dev-feed-token"
GATEWAY_SECRET = "dev-gateway-secret"


def create_dev_settings(options: DevOptions, database_url: str) -> Settings:
    return Settings.model_validate(
        {
            "database_url": database_url,
            "secret_key": "dev-secret-key-that-production-refuses",
            "feed_token": FEED_TOKEN,
            "staff_requires_https": False,
            "smtp_host": "127.0.0.1",
            "smtp_port": options.smtp_port,
            "smtp_security": "none",
            "payment_gateway_url": options.gateway_url,
            "payment_gateway_secret": GATEWAY_SECRET,
        }
    )


def create_dev_services(options: DevOptions, settings: Settings, clock: Clock) -> ServerServices:
    services = create_services(settings)
    return replace(
        services,
        clock=clock,
        mailer=CodePrintingMailer(services.mailer),
        payment_gateway=SameHostPaymentGateway(options.gateway_url, GATEWAY_SECRET),
    )


def create_dev_app(options: DevOptions, database_url: str, clock: Clock) -> FastAPI:
    settings = create_dev_settings(options, database_url)
    app = create_app(settings, create_dev_services(options, settings, clock))
    # Only the browser preview needs CORS; phones do not.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["X-Server-Time", "ETag", "Retry-After"],
    )
    return app


def create_dev_gateway(options: DevOptions) -> FastAPI:
    webhook_url = f"{options.api_url}/payments/webhook"
    return create_gateway_app(GatewayState(GATEWAY_SECRET, webhook_url=webhook_url))
