"""The landing page, sign-up, email verification and password reset."""

from http import HTTPStatus

from apiflask import APIBlueprint
from flask import redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue

from letter_calendar.accounts.models import TokenPurpose
from letter_calendar.accounts.tokens import hash_token, redeem_one_time_token
from letter_calendar.cache import limiter
from letter_calendar.web.account_links import find_link_user, send_account_link, set_password
from letter_calendar.web.forms import EmailForm, PasswordForm

LINKS_PER_ADDRESS = "5 per hour"
LINKS_PER_CLIENT = "30 per hour"
LINK_USES_PER_CLIENT = "100 per 15 minutes"

blueprint = APIBlueprint("accounts", __name__, enable_openapi=False)
limit_link_uses = limiter.shared_limit(LINK_USES_PER_CLIENT, scope="link_uses")


@blueprint.get("/")
def show_landing_page() -> str:
    return render_template("web/landing.html")


@blueprint.route("/sign-up", methods=["GET", "POST"])
def sign_up() -> ResponseReturnValue:
    return handle_email_form("web/sign_up.html", TokenPurpose.EMAIL_VERIFICATION)


@blueprint.route("/forgot-password", methods=["GET", "POST"])
def request_password_reset() -> ResponseReturnValue:
    return handle_email_form("web/forgot_password.html", TokenPurpose.PASSWORD_RESET)


@blueprint.get("/check-email")
def show_link_sent() -> ResponseReturnValue:
    if "link_request" not in session:
        return redirect(url_for(".sign_up"))
    return render_template("web/check_email.html", **session["link_request"])


@blueprint.route("/verify-email", methods=["GET", "POST"])
@limit_link_uses
def verify_email() -> ResponseReturnValue:
    return handle_password_form(
        "web/verify_email.html",
        TokenPurpose.EMAIL_VERIFICATION,
        success_url=url_for(".show_account_ready"),
        new_link_url=url_for(".sign_up"),
    )


@blueprint.route("/reset-password", methods=["GET", "POST"])
@limit_link_uses
def reset_password() -> ResponseReturnValue:
    return handle_password_form(
        "web/reset_password.html",
        TokenPurpose.PASSWORD_RESET,
        success_url=url_for(".show_password_changed"),
        new_link_url=url_for(".request_password_reset"),
    )


@blueprint.get("/account-ready")
def show_account_ready() -> str:
    return render_template("web/account_ready.html")


@blueprint.get("/password-changed")
def show_password_changed() -> str:
    return render_template("web/password_changed.html")


def handle_email_form(template_name: str, purpose: TokenPurpose) -> ResponseReturnValue:
    form = EmailForm()
    if not form.validate_on_submit():
        return render_template(template_name, form=form), get_form_status(form)
    email = str(form.email.data)
    with (
        limiter.shared_limit(LINKS_PER_CLIENT, scope="links"),
        limiter.shared_limit(LINKS_PER_ADDRESS, scope="links", key_func=lambda: hash_token(email)),
    ):
        send_account_link(email, purpose)
    session["link_request"] = {
        "email": email,
        "form_url": url_for(str(request.endpoint)),
        "is_repeat": session.get("link_request", {}).get("email") == email,
    }
    return redirect(url_for(".show_link_sent"), HTTPStatus.SEE_OTHER)


def handle_password_form(
    template_name: str, purpose: TokenPurpose, success_url: str, new_link_url: str
) -> ResponseReturnValue:
    """Only a valid submission redeems the token, so a mail scanner's GET leaves it usable."""
    form, token = PasswordForm(), request.args.get("token", "")
    if form.validate_on_submit() and (user := redeem_one_time_token(token, purpose)):
        set_password(user, str(form.password.data))
        return redirect(success_url, HTTPStatus.SEE_OTHER)
    if user := find_link_user(token, purpose):
        return render_template(template_name, form=form, email=user.email), get_form_status(form)
    return render_template("web/expired_link.html", new_link_url=new_link_url), HTTPStatus.GONE


def get_form_status(form: EmailForm | PasswordForm) -> HTTPStatus:
    return HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
