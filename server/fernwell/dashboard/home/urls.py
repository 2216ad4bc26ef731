from django.urls import path

from fernwell.dashboard.home.views import HomeView

urlpatterns = [path("home", HomeView.as_view())]
