package main

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"clausemark/server/api"
	"clausemark/server/internal/accounts"
	"clausemark/server/internal/apierror"
	"clausemark/server/internal/store"
)

type companyRequest struct {
	Name    string `json:"name"`
	Code    string `json:"code"`
	Members []struct {
		Email       string   `json:"email"`
		DisplayName string   `json:"displayName"`
		Password    string   `json:"password" binding:"required"`
		Role        api.Role `json:"role" binding:"oneof=auditor planner"`
	} `json:"members" binding:"dive"`
	Invitations []struct {
		Email string   `json:"email"`
		Role  api.Role `json:"role" binding:"oneof=auditor planner"`
	} `json:"invitations" binding:"dive"`
}

// handleCreateCompany serves POST /dev/companies for the demo loader and the
// browser tests. An existing user keeps the stored name and password.
func handleCreateCompany(database *store.Store, service *accounts.Service) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request companyRequest
		if err := c.ShouldBindJSON(&request); err != nil {
			c.JSON(http.StatusBadRequest, gin.H{"message": err.Error()})
			return
		}
		var members []api.Member
		company, err := accounts.CreateCompany(c.Request.Context(), database, request.Name, request.Code, func(tx *store.CompanyTx) (err error) {
			members, err = populateCompany(service, tx, request)
			return err
		})
		_, isInputError := errors.AsType[*apierror.Error](err)
		switch {
		case err == nil:
			c.JSON(http.StatusOK, gin.H{"id": company.ID, "code": company.Code, "name": company.Name, "members": members})
		case errors.Is(err, accounts.ErrCompanyCodeTaken):
			c.JSON(http.StatusConflict, gin.H{"message": err.Error()})
		case isInputError:
			c.JSON(http.StatusBadRequest, gin.H{"message": err.Error()})
		default:
			c.JSON(http.StatusInternalServerError, gin.H{"message": err.Error()})
		}
	}
}

func populateCompany(service *accounts.Service, tx *store.CompanyTx, request companyRequest) ([]api.Member, error) {
	members := []api.Member{}
	for _, member := range request.Members {
		user, err := service.NewUser(member.Email, member.DisplayName, member.Password, api.LanguageEn)
		if err != nil {
			return nil, err
		}
		if err := accounts.InsertUser(tx.DB, user); err != nil && !apierror.HasCode(err, api.ErrorCodeAlreadyMember) {
			return nil, err
		}
		var stored accounts.User
		if err := tx.DB.Where("email = ?", user.Email).Take(&stored).Error; err != nil {
			return nil, err
		}
		if err := accounts.SaveMembership(tx, stored.ID, member.Role); err != nil {
			return nil, err
		}
		members = append(members, api.Member{ID: stored.ID, Email: stored.Email, DisplayName: stored.DisplayName, Role: member.Role})
	}
	for _, invitation := range request.Invitations {
		if _, err := accounts.InsertInvitation(tx, invitation.Email, invitation.Role, api.LanguageEn); err != nil {
			return nil, err
		}
	}
	return members, nil
}
