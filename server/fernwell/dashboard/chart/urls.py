from django.urls import path

from fernwell.dashboard.chart.views import ChartView

urlpatterns = [path("patients/<uuid:patient_id>/chart", ChartView.as_view())]
