"""A small OpenID Connect provider: the code flow, with PKCE and a signed ID token."""

import secrets
import time
from urllib.parse import parse_qsl, urlencode, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Flask, request
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey
from werkzeug.serving import make_server

from tests.api.support.servers import HOST

CLIENT_ID = "letter-calendar"
CLIENT_SECRET = "client-secret"
SUBJECT = "subject-1"


def parse_query(url):
    return dict(parse_qsl(urlsplit(url).query))


class LocalProvider:
    def __init__(self):
        app = Flask(__name__)
        app.get("/.well-known/openid-configuration")(self.get_metadata)
        app.get("/keys")(self.get_keys)
        app.post("/token")(self.exchange_code)
        app.get("/userinfo")(self.get_userinfo)
        self.server = make_server(HOST, 0, app)
        self.url = f"http://{HOST}:{self.server.port}"
        self.key = RSAKey.generate_key(2048)
        self.grants_by_code = {}
        self.userinfo = {}

    def authorize_request(self, authorization_url, claims):
        """Stand in for the user's consent, and return the callback URL."""
        query, code = parse_query(authorization_url), secrets.token_urlsafe()
        self.grants_by_code[code] = query, claims
        return f"{query['redirect_uri']}?{urlencode({'code': code, 'state': query['state']})}"

    def get_metadata(self):
        return {
            "issuer": self.url,
            "authorization_endpoint": f"{self.url}/authorize",
            "token_endpoint": f"{self.url}/token",
            "userinfo_endpoint": f"{self.url}/userinfo",
            "jwks_uri": f"{self.url}/keys",
        }

    def get_keys(self):
        return KeySet([self.key]).as_dict(private=False)

    def exchange_code(self):
        query, claims = self.grants_by_code.pop(request.form["code"])
        credentials = request.authorization.username, request.authorization.password
        if credentials != (CLIENT_ID, CLIENT_SECRET):
            return {"error": "invalid_client"}, 401
        if create_s256_code_challenge(request.form["code_verifier"]) != query["code_challenge"]:
            return {"error": "invalid_grant"}, 400
        now = int(time.time())
        defaults = {"iss": self.url, "aud": CLIENT_ID, "sub": SUBJECT, "nonce": query["nonce"]}
        payload = defaults | {"iat": now, "exp": now + 300} | claims
        id_token = jwt.encode({"alg": "RS256"}, payload, self.key)
        return {"access_token": "access-token", "token_type": "Bearer", "id_token": id_token}

    def get_userinfo(self):
        return {"sub": SUBJECT} | self.userinfo
