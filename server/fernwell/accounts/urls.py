from django.urls import path

from fernwell.accounts.views import account, auth, devices

urlpatterns = [
    path("auth/signup", auth.SignUpView.as_view()),
    path("auth/login", auth.PasswordSignInView.as_view()),
    path("auth/code/request", auth.SignInCodeView.as_view()),
    path("auth/code/check", auth.CodeCheckView.as_view()),
    path("auth/code/verify", auth.CodeSignInView.as_view()),
    path("auth/password/reset", auth.PasswordResetView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/logout", auth.SignOutView.as_view()),
    path("account", account.AccountView.as_view()),
    path("account/password", account.PasswordView.as_view()),
    path("account/email/request", account.VerificationCodeView.as_view()),
    path("account/email/verify", account.EmailVerificationView.as_view()),
    path("account/devices", devices.DeviceListView.as_view()),
    path("account/devices/<uuid:device_id>", devices.DeviceView.as_view()),
]
